module.exports = {
  presets: ['babel-preset-expo'],
  // SVG art is imported as a string and drawn by the Illustration component.
  plugins: [['inline-import', {extensions: ['.svg']}]],
};
