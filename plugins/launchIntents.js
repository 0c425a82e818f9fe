// Makes Android's launch link mean "this file has just been sent". JavaScript cannot see the flags that tell.
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const EDITS = [
  {
    tag: 'forget-old-intent',
    anchor: /super\.onCreate\(/,
    newSrc: `    // Recents, and a restored activity, repeat the intent that the task began with.
    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.action = android.content.Intent.ACTION_MAIN
    }`,
  },
  {
    tag: 'keep-new-intent',
    anchor: /override fun onCreate\(/,
    newSrc: `  // React Native drops an intent that comes before JavaScript has started. Kept, it becomes the launch link.
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

const insert = (src, edit) => CodeGenerator.mergeContents({ ...edit, src, offset: 0, comment: '//' }).contents;

module.exports = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = EDITS.reduce(insert, activity.modResults.contents);
    return activity;
  });
