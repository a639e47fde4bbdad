// The benchmark builds other routes with these settings, to compare the app against.
module.exports = ({ config }) => ({ ...config, extra: { router: { root: process.env.BENCH_ROUTES } } });
