import {
  onAuthStateChanged,
  onIdTokenChanged,
  signInWithCustomToken,
  signOut
} from "firebase/auth";

export function createAuthService(auth) {
  return {
    signIn: (customToken) => signInWithCustomToken(auth, customToken),

    signOut: () => signOut(auth),

    async getUserId() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },

    /** Resolves to `{ userId, idToken }`, refreshing an expired token, or to null while signed out. */
    async getCredentials() {
      await auth.authStateReady();
      const user = auth.currentUser;
      return user && { userId: user.uid, idToken: await user.getIdToken() };
    },

    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    /** The listener gets null while signed out, and when an expired token cannot be refreshed. */
    subscribeToIdToken: (listener) =>
      onIdTokenChanged(auth, async (user) =>
        listener(user ? await user.getIdToken().catch(() => null) : null)
      ),

    getClaims: async ({ forceRefresh }) =>
      (await auth.currentUser.getIdTokenResult(forceRefresh)).claims
  };
}
