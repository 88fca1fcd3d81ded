const {buildSite} = require('./site');

const outputDirectory = 'build/web';
const apiUrl = process.env.API_URL ?? 'http://localhost:8000';

buildSite({entry: 'web/index.js', outputDirectory, apiUrl}).then(() =>
  console.log(`Built ${outputDirectory} for API_URL=${apiUrl}`),
);
