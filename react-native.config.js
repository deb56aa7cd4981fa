// `assets` is read by react-native-asset, which links the files into android/ and ios/.
module.exports = {
  assets: ['./assets/fonts', './assets/sounds'],
};
