/** The environment variables that Babel inlines into the bundle. See docs/phone.md. */
module.exports = ['API_URL', 'MAPBOX_ACCESS_TOKEN'];
