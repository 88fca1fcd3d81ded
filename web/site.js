const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');

const OCR_CORES = ['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map(
  variant => `tesseract-core-${variant}.wasm.js`,
);

// Served with the site, so that the browser contacts no CDN.
const PACKAGE_FILES = {
  'fonts/Newsreader-Regular.ttf':
    '@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf',
  'fonts/Newsreader-Medium.ttf':
    '@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf',
  'ocr/worker.min.js': 'tesseract.js/dist/worker.min.js',
  'ocr/eng.traineddata.gz':
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ...Object.fromEntries(
    OCR_CORES.map(name => [`ocr/${name}`, `tesseract.js-core/${name}`]),
  ),
};

function copyInterFont(fontDirectory) {
  const cssPath = require.resolve('@fontsource-variable/inter');
  fs.cpSync(cssPath, path.join(fontDirectory, 'inter.css'));
  const css = fs.readFileSync(cssPath, 'utf8');
  for (const [, fontPath] of css.matchAll(/url\((.+?)\)/g)) {
    fs.cpSync(
      path.join(path.dirname(cssPath), fontPath),
      path.join(fontDirectory, fontPath),
    );
  }
}

/** Writes the host page, the fonts and the OCR engine to `outputDirectory`. */
function writeStaticFiles({outputDirectory, apiUrl, bundleUrl}) {
  fs.cpSync(path.join(__dirname, 'public'), outputDirectory, {recursive: true});
  for (const [sitePath, modulePath] of Object.entries(PACKAGE_FILES)) {
    fs.cpSync(
      require.resolve(modulePath),
      path.join(outputDirectory, sitePath),
    );
  }
  copyInterFont(path.join(outputDirectory, 'fonts'));

  const pagePath = path.join(outputDirectory, 'index.html');
  const page = fs
    .readFileSync(pagePath, 'utf8')
    .replace('%API_URL%', new URL(apiUrl).href.replace(/\/$/, ''))
    .replace('%BUNDLE_URL%', bundleUrl);
  fs.writeFileSync(pagePath, page);
}

function loadMetroConfig(options) {
  return Metro.loadConfig({
    ...options,
    config: require.resolve('./metro.config'),
  });
}

function copyImageAssets(assets, outputDirectory) {
  for (const {files, httpServerLocation} of assets) {
    for (const filePath of files) {
      fs.cpSync(
        filePath,
        path.join(outputDirectory, httpServerLocation, path.basename(filePath)),
      );
    }
  }
}

/** Replaces `outputDirectory` with a static site that runs `entry`. */
async function buildSite({entry, outputDirectory, apiUrl}) {
  const {code, map, assets} = await Metro.runBuild(await loadMetroConfig(), {
    entry,
    platform: 'web',
    assets: true,
  });
  const contentHash = createHash('sha256').update(code).digest('hex');
  const bundleUrl = `/app.${contentHash.slice(0, 12)}.js`;

  fs.rmSync(outputDirectory, {recursive: true, force: true});
  writeStaticFiles({outputDirectory, apiUrl, bundleUrl});
  copyImageAssets(assets, outputDirectory);
  fs.writeFileSync(path.join(outputDirectory, bundleUrl), code);
  // Beside the site, so that it is not published with it.
  fs.writeFileSync(`${outputDirectory}.map`, map);
}

module.exports = {buildSite, loadMetroConfig, writeStaticFiles};
