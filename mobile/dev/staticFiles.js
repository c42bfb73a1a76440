const path = require('node:path');

const OUTFIT_WEIGHTS = ['Regular', 'Medium', 'SemiBold', 'Bold', 'ExtraBold'];

/** The preview's files other than its bundle, by URL path. */
exports.STATIC_FILES = {
  '/index.html': path.join(__dirname, 'preview.html'),
  '/fonts/MaterialDesignIcons.ttf':
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ...Object.fromEntries(
    OUTFIT_WEIGHTS.map((weight) => [
      `/fonts/Outfit-${weight}.ttf`,
      require.resolve(`@feltnight/theme/fonts/Outfit-${weight}.ttf`),
    ]),
  ),
};
