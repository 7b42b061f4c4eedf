/** How many entries one of the app's IndexedDB databases holds. */
export const storedCount = (page, name) =>
  page.evaluate(
    (database) =>
      new Promise((resolve) => {
        const opening = indexedDB.open(database);
        // Looking before the app has made the database mustn't leave it with no table.
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('entries').objectStore('entries').count();
          counting.onsuccess = () => resolve(counting.result);
          opening.result.close();
        };
      }),
    `robot-parts-${name}`,
  );

/** Whether the browser refuses to store even a few bytes for this site. */
export const isStorageFull = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('probe');
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onerror = () => resolve(true);
        opening.onsuccess = () => {
          const saving = opening.result.transaction('entries', 'readwrite');
          saving.objectStore('entries').put('probe', 'probe');
          saving.oncomplete = () => resolve(false);
          saving.onabort = () => resolve(true);
        };
      }),
  );
