/** The sections of the privacy policy. docs/privacy.md states the same facts for developers. */
export const PRIVACY_POLICY = [
  {
    icon: 'heart-outline',
    title: 'What Formline reads',
    paragraphs: [
      'If you allow it, Formline reads from Apple Health or Health Connect while the app is open. It never writes there. The first sync covers the last 90 days.',
      'Workouts, with their heart rate, power and distance, give your training load and zones. HRV and sleep give your recovery score. Resting heart rate is shown in your trends, and weight is used for VO₂max.',
      'Files are read only when you pick them or open them with Formline. It has no access to your location, and keeps no GPS positions from your files.',
    ],
  },
  {
    icon: 'phone-portrait-outline',
    title: 'What it stores',
    paragraphs: [
      'Your profile, activities, health values and notes are kept in the app’s private storage on this phone until you delete them. Your phone’s own encryption protects them.',
      'They are left out of iCloud and Google backups and of phone-to-phone transfers, so a new phone starts empty unless you restore a Formline backup.',
    ],
  },
  {
    icon: 'share-outline',
    title: 'What you can send',
    paragraphs: [
      'Data leaves Formline only when you share a card or a workout file, or save a backup. A card never shows your notes.',
      'A backup holds all your data and isn’t encrypted. If you save it to a cloud drive, that drive uploads it.',
    ],
  },
  {
    icon: 'eye-off-outline',
    title: 'What it never does',
    paragraphs: [
      'Formline has no advertising or analytics, and collects no advertising identifier or device fingerprint. Nobody receives your data, not even its makers, so it is never sold or shared.',
    ],
  },
  {
    icon: 'options-outline',
    title: 'Your choices',
    paragraphs: [
      'You can revoke health access at any time in the Health app or in Health Connect. Importing and typing keep working.',
      '“Delete all data” in Settings erases everything that Formline stores. It doesn’t revoke health access, and it leaves your original files and saved backups where they are.',
    ],
  },
];
