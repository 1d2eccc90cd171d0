// Schema version 1. Once a version is released its SQL never changes; append a migration instead.
export const INITIAL_SCHEMA = `
CREATE TABLE Profile (
  id TEXT PRIMARY KEY,
  sports TEXT NOT NULL,
  weightKg REAL NOT NULL,
  restingHr INTEGER NOT NULL,
  maxHr INTEGER NOT NULL,
  units TEXT NOT NULL CHECK (units IN ('metric', 'imperial')),
  startingWeeklyHours REAL,
  createdAt TEXT NOT NULL
);

CREATE TABLE Threshold (
  id TEXT PRIMARY KEY,
  effectiveFrom TEXT NOT NULL UNIQUE,
  ftpW INTEGER,
  thresholdHr INTEGER,
  runThresholdPaceSecPerKm REAL,
  runFtpW INTEGER,
  swimThresholdPaceSecPer100m REAL
);

CREATE TABLE Activity (
  id TEXT PRIMARY KEY,
  sport TEXT NOT NULL CHECK (sport IN ('ride', 'run', 'swim', 'other')),
  isIndoor INTEGER NOT NULL,
  startAt TEXT NOT NULL,
  localDate TEXT NOT NULL,
  durationSec INTEGER NOT NULL,
  movingSec INTEGER NOT NULL,
  distanceM REAL,
  avgHr INTEGER,
  maxHr INTEGER,
  avgPowerW REAL,
  normPowerW REAL,
  workKj REAL,
  elevationGainM REAL,
  recordedFtpW INTEGER,
  recordedRpe INTEGER,
  isPowerIgnored INTEGER NOT NULL,
  isHrIgnored INTEGER NOT NULL,
  intensityFactor REAL,
  tss REAL NOT NULL,
  tssSource TEXT NOT NULL CHECK (tssSource IN ('power', 'hr', 'pace', 'rpe')),
  rpe INTEGER,
  vo2maxEst REAL,
  source TEXT NOT NULL CHECK (source IN ('fit', 'health', 'manual')),
  externalKey TEXT UNIQUE,
  notes TEXT NOT NULL,
  thresholdId TEXT
);
CREATE INDEX ActivityByStart ON Activity (startAt);
CREATE INDEX ActivityByDate ON Activity (localDate);

CREATE TABLE StreamPoint (
  activityId TEXT NOT NULL REFERENCES Activity (id) ON DELETE CASCADE,
  tSec INTEGER NOT NULL,
  hr INTEGER,
  powerW INTEGER,
  speedMps REAL,
  altM REAL,
  distanceM REAL,
  PRIMARY KEY (activityId, tSec)
) WITHOUT ROWID;

CREATE TABLE Histogram (
  activityId TEXT PRIMARY KEY REFERENCES Activity (id) ON DELETE CASCADE,
  powerHistogram TEXT,
  hrHistogram TEXT
);

CREATE TABLE BestEffort (
  activityId TEXT NOT NULL REFERENCES Activity (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('power', 'distance', 'time')),
  target INTEGER NOT NULL,
  value REAL NOT NULL,
  PRIMARY KEY (activityId, kind, target)
) WITHOUT ROWID;

CREATE TABLE Lap (
  activityId TEXT NOT NULL REFERENCES Activity (id) ON DELETE CASCADE,
  lapIndex INTEGER NOT NULL,
  movingSec INTEGER NOT NULL,
  distanceM REAL,
  avgHr INTEGER,
  avgPowerW INTEGER,
  PRIMARY KEY (activityId, lapIndex)
) WITHOUT ROWID;

CREATE TABLE ZoneTime (
  activityId TEXT NOT NULL REFERENCES Activity (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('power', 'hr')),
  zone INTEGER NOT NULL CHECK (zone BETWEEN 1 AND 5),
  seconds INTEGER NOT NULL,
  PRIMARY KEY (activityId, kind, zone)
) WITHOUT ROWID;

CREATE TABLE DailyLoad (
  date TEXT PRIMARY KEY,
  tss REAL NOT NULL,
  ctl REAL NOT NULL,
  atl REAL NOT NULL,
  tsb REAL NOT NULL
) WITHOUT ROWID;

CREATE TABLE HealthSample (
  key TEXT PRIMARY KEY,
  metric TEXT NOT NULL CHECK (metric IN ('hrvSdnn', 'hrvRmssd', 'restingHr', 'sleep', 'weight')),
  startAt TEXT NOT NULL,
  endAt TEXT NOT NULL,
  value REAL,
  source TEXT
) WITHOUT ROWID;
CREATE INDEX HealthSampleByEnd ON HealthSample (endAt);

CREATE TABLE HealthWorkout (
  key TEXT PRIMARY KEY,
  workout TEXT NOT NULL,
  lastImport TEXT NOT NULL,
  queuedAt TEXT NOT NULL,
  nextReadAt TEXT,
  retryUntilAt TEXT NOT NULL,
  failureCount INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE HealthTombstone (
  externalKey TEXT PRIMARY KEY
) WITHOUT ROWID;

CREATE TABLE CheckIn (
  date TEXT PRIMARY KEY,
  hrvMs REAL,
  restingHr INTEGER,
  sleepMin INTEGER,
  weightKg REAL
) WITHOUT ROWID;

CREATE TABLE WellnessDay (
  date TEXT PRIMARY KEY,
  hrvMs REAL,
  hrvKind TEXT CHECK (hrvKind IN ('sdnn', 'rmssd', 'typed')),
  restingHr INTEGER,
  sleepMin INTEGER,
  weightKg REAL,
  recoveryScore INTEGER,
  band TEXT NOT NULL DEFAULT 'unknown' CHECK (band IN ('ready', 'moderate', 'easy', 'rest', 'unknown'))
) WITHOUT ROWID;

CREATE TABLE Recommendation (
  date TEXT PRIMARY KEY,
  sport TEXT NOT NULL,
  zone INTEGER NOT NULL,
  durationMin INTEGER NOT NULL,
  targetTss REAL NOT NULL,
  reason TEXT NOT NULL,
  scale TEXT NOT NULL CHECK (scale IN ('power', 'hr', 'pace')),
  steps TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE ImportJob (
  id TEXT PRIMARY KEY,
  fileName TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'parsing', 'saved', 'duplicate', 'failed')),
  error TEXT
);

CREATE TABLE AppState (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) WITHOUT ROWID;
`;
