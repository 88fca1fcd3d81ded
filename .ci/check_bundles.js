// Builds every release bundle, checks its sources, and compiles the phones' with Hermes.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {buildSite} = require('../web/site');

const API_URL = 'https://api.example.com';
const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_DIRECTORIES = ['__tests__', 'dev', 'e2e', 'test'];
const HERMESC_DIRECTORY = {darwin: 'osx-bin', linux: 'linux64-bin'}[
  process.platform
];
// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesc = process.platform === 'darwin' || process.arch === 'x64';

function runCommand(command, ...args) {
  const env = {...process.env, API_URL};
  execFileSync(command, args, {env, stdio: ['ignore', 'ignore', 'inherit']});
}

function checkSources(sourceMapPath, forbiddenDirectories) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources.filter(
    source =>
      source.endsWith('react.development.js') ||
      forbiddenDirectories.includes(
        path.relative('.', source).split(path.sep)[0],
      ),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} contains ${forbiddenSources.join(', ')}`);
  }
  console.log(
    `${sourceMapPath}: ${sources.length} modules, none from ${forbiddenDirectories.join(', ')}`,
  );
}

function checkPhoneBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runCommand(
    'react-native',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  checkSources(`${bundlePath}.map`, [...DEVELOPMENT_DIRECTORIES, 'web']);
  if (hasHermesc) {
    const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
    runCommand(
      hermesc,
      '-w',
      '-emit-binary',
      `-out=${bundlePath}.hbc`,
      bundlePath,
    );
  } else {
    console.log(
      `${bundlePath}: not compiled, no hermesc for arch=${process.arch}`,
    );
  }
}

async function checkWebBundle() {
  const siteDirectory = `${OUTPUT_DIRECTORY}/web`;
  await buildSite({
    entry: 'web/index.js',
    outputDirectory: siteDirectory,
    apiUrl: API_URL,
  });
  checkSources(`${siteDirectory}.map`, DEVELOPMENT_DIRECTORIES);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkPhoneBundle('ios');
checkPhoneBundle('android');
checkWebBundle();
