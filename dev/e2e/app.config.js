module.exports = require('../browser/app.config');
