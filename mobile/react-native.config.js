const { getConfig } = require('expo/config')

const { ios } = getConfig(__dirname, { skipPlugins: true }).exp

// Without its file, Firebase's pods stop `pod install` and Crashlytics' script stops the build.
const firebase = ios.googleServicesFile ? {} : { platforms: { ios: null } }

module.exports = {
  dependencies: { '@react-native-firebase/app': firebase, '@react-native-firebase/crashlytics': firebase },
}
