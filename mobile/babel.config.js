module.exports = (babel) => ({
  presets: ['babel-preset-expo'],
  // Metro handles import() itself. Jest would hand it to Node, which cannot read the source.
  plugins: babel.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
