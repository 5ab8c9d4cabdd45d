export const DEV_API_PORT = 8787;

export function getDevApiUrl(host: string): string {
  return `http://${host}:${DEV_API_PORT}`;
}
