module.exports = require('../../phone/tailwind.config');
