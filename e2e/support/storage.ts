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
