const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Lets React Native lay out again when Android's text size changes. By default the activity is
 * recreated, which would lose the queue.
 */
module.exports = (config) =>
    withAndroidManifest(config, (project) => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults);
        const changes = new Set(activity.$['android:configChanges'].split('|')).add('fontScale');
        activity.$['android:configChanges'] = [...changes].join('|');
        return project;
    });
