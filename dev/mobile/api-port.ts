export const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "8000";
