const { TestEnvironment } = require('jest-environment-node');

const withTimeZoneControl = require('./withTimeZoneControl');

module.exports = withTimeZoneControl(TestEnvironment);
