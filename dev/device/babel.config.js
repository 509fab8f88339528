module.exports = require('../../phone/babel.config');
