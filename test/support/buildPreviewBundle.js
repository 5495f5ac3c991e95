/** Requests the preview's bundle once, so that no test spends its timeout on the first build. */
module.exports = async function buildPreviewBundle(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed with status ${response.status}: ${body}`);
};
