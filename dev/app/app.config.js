const path = require('node:path');
const { expo } = require('../../app.json');

const ROOT_DIRECTORY = '../..';

function rebaseAssetPath(_key, value) {
  const isAssetPath = typeof value === 'string' && value.startsWith('./assets/');
  return isAssetPath ? path.join(ROOT_DIRECTORY, value) : value;
}

module.exports = JSON.parse(JSON.stringify(expo), rebaseAssetPath);
