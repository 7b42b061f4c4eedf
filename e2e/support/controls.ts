export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const press = (scope, name) => button(scope, name).click();

export const field = (scope, label) => scope.getByRole('textbox', { name: label, exact: true });
