// Without the version, Babel inlines its helpers into each module, which adds 190 kB of bytecode.
const enableBabelRuntime = require('@babel/runtime/package.json').version;

module.exports = {
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime }]],
  plugins: ['react-native-worklets/plugin'],
};
