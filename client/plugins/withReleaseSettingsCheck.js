function listProblems({ EXPO_PUBLIC_MAPBOX_TOKEN: token = '', EXPO_PUBLIC_API_URL: apiUrl = '' }) {
  const problems = [];
  // The token is readable in the bundle, so a secret one (sk.) must not pass.
  if (!token.startsWith('pk.')) {
    problems.push('EXPO_PUBLIC_MAPBOX_TOKEN must be a public Mapbox token, which starts with "pk.".');
  }
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    problems.push(`EXPO_PUBLIC_API_URL must be an https URL, but is "${apiUrl}".`);
  }
  return problems;
}

/**
 * Refuses a release build whose map or server could not work. Expo sets NODE_ENV and applies the plugins before
 * it bundles, also in `expo export:embed`, which Xcode and Gradle run.
 */
module.exports = function withReleaseSettingsCheck(config) {
  const isRelease = process.env.NODE_ENV === 'production' && process.env.ALLOW_UNCONFIGURED_BUNDLE !== '1';
  const problems = isRelease ? listProblems(process.env) : [];
  if (problems.length > 0) {
    throw new Error(['Release build refused; see docs/release.md.', ...problems].join('\n'));
  }
  return config;
};
