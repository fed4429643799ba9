// Metro also loads this file without a filename, which a RegExp as `test` would reject.
const isCalendarModule = (filename) => /node_modules[\\/]react-native-calendars/.test(filename);

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // One of its modules imports `includes` from 'lodash', which would bundle all of lodash.
      test: isCalendarModule,
      plugins: [
        ['import', { libraryName: 'lodash', libraryDirectory: '', camel2DashComponentName: false }],
      ],
    },
  ],
};
