// Usage: node checkApiUrl.mjs API_URL
// Gradle and Xcode run this with the address that they compile into a release build.
const LOCAL_HOSTNAME = /^(localhost|.*\.(localhost|local)|[\d.]+|\[.*\])$/;

const apiUrl = process.argv[2] ?? '';
const url = URL.parse(apiUrl);

if (
  !apiUrl.startsWith('https://') ||
  !url ||
  LOCAL_HOSTNAME.test(url.hostname)
) {
  console.error(
    `error: API_URL="${apiUrl}" is not an https:// address with a public host name. Set API_URL in .env.production.`,
  );
  process.exit(1);
}
