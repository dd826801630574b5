const path = require('node:path');
const { expo } = require('../../app.json');

const ROOT_DIRECTORY = '../..';

function rebaseRelativePath(_key, value) {
  const isRelativePath = typeof value === 'string' && value.startsWith('./');
  return isRelativePath ? path.join(ROOT_DIRECTORY, value) : value;
}

module.exports = JSON.parse(JSON.stringify(expo), rebaseRelativePath);
