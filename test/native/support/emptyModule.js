// Replaces global.css, which only Metro can import. setUpEachTest.ts registers its compiled styles.
module.exports = {};
