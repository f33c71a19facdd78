// Apart from `npm test`, as these need clang, Swift or a minute of bundling.
module.exports = { rootDir: '../..', roots: ['<rootDir>/test/ios'], testEnvironment: 'node' };
