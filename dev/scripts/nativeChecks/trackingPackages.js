const TRACKING_PACKAGE_PATTERN =
  /expo-(updates|insights|observe|tracking-transparency|application)$|analytics|firebase|sentry|bugsnag|amplitude|mixpanel|posthog|segment|appsflyer|fbsdk|admob|mobile-ads|code-push|device-info|idfa/;

/** Returns the packages known for updates, analytics, advertising or device identifiers. */
function findTrackingPackages(packageNames) {
  return packageNames.filter((packageName) => TRACKING_PACKAGE_PATTERN.test(packageName));
}

module.exports = { findTrackingPackages };
