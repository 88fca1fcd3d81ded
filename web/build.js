// Usage: API_URL=https://api.example.com node web/build.js ENTRY OUTPUT_DIRECTORY
const {buildSite} = require('./site');

const [entry, outputDirectory] = process.argv.slice(2);
const apiUrl = process.env.API_URL;

if (!URL.canParse(apiUrl)) {
  console.error(`API_URL=${apiUrl ?? ''} must be the address of the server`);
  process.exit(1);
}
buildSite({entry, outputDirectory, apiUrl});
