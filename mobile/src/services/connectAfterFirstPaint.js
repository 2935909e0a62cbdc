// A list measures itself and paints its rows a few frames after its screen has mounted.
const LIST_LAYOUT_DURATION_MS = 100;

/**
 * Returns backend services that wait for the first paint, and the `splashScreen` whose `hide` marks
 * it. Only then does `connectBackend` create the real services, because Auth sends a request as
 * soon as it exists. A call or subscription made earlier starts at that moment.
 */
export function connectAfterFirstPaint({ splashScreen, functionsBaseUrl, connectBackend }) {
  let resolveFirstPaint;
  const backend = new Promise((resolve) => (resolveFirstPaint = resolve)).then(connectBackend);

  function deferCall(selectMethod) {
    return async (...args) => selectMethod(await backend)(...args);
  }

  function deferSubscription(selectMethod) {
    return (...args) => {
      let isCancelled = false;
      let unsubscribe;
      backend.then((services) => {
        if (!isCancelled) unsubscribe = selectMethod(services)(...args);
      });
      return () => {
        isCancelled = true;
        unsubscribe?.();
      };
    };
  }

  return {
    splashScreen: {
      hide() {
        splashScreen.hide();
        setTimeout(resolveFirstPaint, LIST_LAYOUT_DURATION_MS);
      }
    },
    auth: {
      signIn: deferCall(({ auth }) => auth.signIn),
      signOut: deferCall(({ auth }) => auth.signOut),
      getUserId: deferCall(({ auth }) => auth.getUserId),
      getCredentials: deferCall(({ auth }) => auth.getCredentials),
      getClaims: deferCall(({ auth }) => auth.getClaims),
      subscribeToUserId: deferSubscription(({ auth }) => auth.subscribeToUserId),
      subscribeToIdToken: deferSubscription(({ auth }) => auth.subscribeToIdToken)
    },
    database: {
      subscribe: deferSubscription(({ database }) => database.subscribe),
      read: deferCall(({ database }) => database.read),
      count: deferCall(({ database }) => database.count),
      write: deferCall(({ database }) => database.write)
    },
    functions: { baseUrl: functionsBaseUrl, call: deferCall(({ functions }) => functions.call) },
    images: { downloadAsDataUri: deferCall(({ images }) => images.downloadAsDataUri) }
  };
}
