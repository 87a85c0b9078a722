const requireVariable = (name: string, value: unknown) => {
  if (typeof value !== 'string' || !value.trim()) {
    throw new Error(`${name} is not set. Add it to .env; see .env.example.`);
  }
  return value.trim();
};

// The bundler inlines a variable only where its full name is spelled out.
export const readConfiguration = () => ({
  firebaseOptions: {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_APP_ID',
      process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    ),
  },
  googleWebClientId: requireVariable(
    'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  ),
});
