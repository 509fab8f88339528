const createMetroConfig = require('../../phone/create-metro-config');

module.exports = createMetroConfig(__dirname);
