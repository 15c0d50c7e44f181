/**
 * Every device has the same origin. Android's `incognito` keeps localStorage and IndexedDB, and an
 * older system WebView ignores `profile`, so each new WebView, whose sessionStorage is empty,
 * clears them once.
 *
 * Listing the databases is asynchronous, and the page could open one first. Each is therefore
 * deleted on its first `open`: IndexedDB runs the requests for one name in order.
 */
export const CLEAR_STORAGE_SCRIPT = `
  (function () {
    function runOnce(key, clearStorage) {
      if (!sessionStorage.getItem(key)) {
        clearStorage();
        sessionStorage.setItem(key, 'true');
      }
    }
    runOnce('roundout.isStorageCleared', function () {
      localStorage.clear();
    });
    var openDatabase = indexedDB.open;
    indexedDB.open = function (name) {
      runOnce('roundout.isDatabaseCleared.' + name, function () {
        indexedDB.deleteDatabase(name);
      });
      return openDatabase.apply(indexedDB, arguments);
    };
  })();
  true;
`;
