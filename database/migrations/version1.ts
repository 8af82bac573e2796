// Limits are literals because a released migration must not change when a constant does.
// Columns ending in `_key` hold text normalised in TypeScript; `cost_minor` and an allocation's
// `amount_minor` hold results rounded in TypeScript.
export const VERSION_1_SQL = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  color TEXT NOT NULL,
  hourly_rate_minor INTEGER CHECK (hourly_rate_minor BETWEEN 0 AND 1000000000),
  monthly_budget_minutes INTEGER CHECK (monthly_budget_minutes > 0),
  status TEXT NOT NULL CHECK (status IN ('active', 'archived')),
  created_at_ms INTEGER NOT NULL,
  updated_at_ms INTEGER NOT NULL
) STRICT;

CREATE TABLE activities (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  name_key TEXT NOT NULL UNIQUE,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1))
) STRICT;

CREATE TABLE deep_work_sessions (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  activity_id TEXT NOT NULL REFERENCES activities,
  planned_minutes INTEGER NOT NULL CHECK (planned_minutes BETWEEN 5 AND 240),
  started_at_ms INTEGER NOT NULL,
  paused_ms INTEGER NOT NULL CHECK (paused_ms >= 0),
  paused_at_ms INTEGER,
  state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'completed', 'ended_early')),
  blocking_requested INTEGER NOT NULL CHECK (blocking_requested IN (0, 1)),
  blocking_applied INTEGER NOT NULL CHECK (blocking_applied IN (0, 1)),
  CHECK ((state = 'paused') = (paused_at_ms IS NOT NULL))
) STRICT;
CREATE INDEX deep_work_sessions_by_project ON deep_work_sessions (project_id);
CREATE INDEX deep_work_sessions_by_state ON deep_work_sessions (state);

CREATE TABLE time_entries (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  activity_id TEXT NOT NULL REFERENCES activities,
  start_ms INTEGER NOT NULL,
  end_ms INTEGER,
  paused_ms INTEGER NOT NULL DEFAULT 0 CHECK (paused_ms >= 0),
  source TEXT NOT NULL CHECK (source IN ('timer', 'manual', 'deepwork')),
  rate_snapshot_minor INTEGER NOT NULL DEFAULT 0
    CHECK (rate_snapshot_minor BETWEEN 0 AND 1000000000),
  cost_minor INTEGER NOT NULL DEFAULT 0 CHECK (cost_minor >= 0),
  note TEXT NOT NULL,
  note_key TEXT NOT NULL,
  deep_work_id TEXT REFERENCES deep_work_sessions ON DELETE SET NULL,
  CHECK (end_ms - start_ms - paused_ms > 0),
  CHECK (end_ms - start_ms <= 86400000),
  CHECK (end_ms IS NOT NULL OR (source = 'timer' AND cost_minor = 0))
) STRICT;
-- The columns after start_ms let reports sum an index without reading the table.
CREATE INDEX time_entries_by_start ON time_entries (start_ms, cost_minor, end_ms, paused_ms);
CREATE INDEX time_entries_by_project
  ON time_entries (project_id, start_ms, cost_minor, end_ms, paused_ms);
CREATE INDEX time_entries_by_activity
  ON time_entries (activity_id, start_ms, end_ms - start_ms - paused_ms);
CREATE INDEX time_entries_by_project_activity
  ON time_entries (project_id, activity_id, start_ms, end_ms - start_ms - paused_ms);
CREATE UNIQUE INDEX time_entries_by_session
  ON time_entries (deep_work_id) WHERE deep_work_id IS NOT NULL;
CREATE UNIQUE INDEX time_entries_running ON time_entries (source) WHERE end_ms IS NULL;

CREATE VIEW completed_time_entries AS SELECT * FROM time_entries WHERE end_ms IS NOT NULL;

CREATE VIEW live_trackers AS
  SELECT id FROM time_entries WHERE end_ms IS NULL AND source = 'timer'
  UNION ALL
  SELECT id FROM deep_work_sessions WHERE state IN ('running', 'paused');

CREATE TRIGGER timer_requires_no_live_tracker BEFORE INSERT ON time_entries
WHEN NEW.end_ms IS NULL AND EXISTS (SELECT 1 FROM live_trackers)
BEGIN SELECT RAISE(ABORT, 'A live tracker already exists'); END;

CREATE TRIGGER session_requires_no_live_tracker BEFORE INSERT ON deep_work_sessions
WHEN NEW.state IN ('running', 'paused') AND EXISTS (SELECT 1 FROM live_trackers)
BEGIN SELECT RAISE(ABORT, 'A live tracker already exists'); END;

CREATE TABLE recurring_rules (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('expense', 'income')),
  amount_minor INTEGER NOT NULL CHECK (amount_minor BETWEEN 1 AND 1000000000),
  category TEXT NOT NULL,
  note TEXT NOT NULL,
  frequency TEXT NOT NULL CHECK (frequency IN ('monthly', 'yearly')),
  start_date TEXT NOT NULL CHECK (start_date GLOB '????-??-??'),
  last_occurrence_date TEXT CHECK (last_occurrence_date GLOB '????-??-??'),
  created_at_ms INTEGER NOT NULL
) STRICT;

CREATE TABLE recurring_shares (
  rule_id TEXT NOT NULL REFERENCES recurring_rules ON DELETE CASCADE,
  position INTEGER NOT NULL,
  project_id TEXT NOT NULL REFERENCES projects,
  share_bp INTEGER NOT NULL CHECK (share_bp BETWEEN 1 AND 10000),
  PRIMARY KEY (rule_id, project_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE transactions (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('expense', 'income')),
  amount_minor INTEGER NOT NULL CHECK (amount_minor BETWEEN 1 AND 1000000000),
  date TEXT NOT NULL CHECK (date GLOB '????-??-??'),
  category TEXT NOT NULL,
  category_key TEXT NOT NULL,
  note TEXT NOT NULL,
  note_key TEXT NOT NULL,
  recurring_rule_id TEXT REFERENCES recurring_rules ON DELETE SET NULL,
  created_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX transactions_by_date ON transactions (date, created_at_ms, id, category_key, note_key);
CREATE INDEX transactions_by_category
  ON transactions (type, category_key, date, amount_minor, created_at_ms);
CREATE INDEX transactions_by_type ON transactions (type, date, amount_minor);
CREATE INDEX transactions_by_rule
  ON transactions (recurring_rule_id) WHERE recurring_rule_id IS NOT NULL;

-- type and date repeat the transaction's values, so that reports sum one index without a join.
-- project_id does not cascade: a project's expenses are re-split before it is deleted.
CREATE TABLE allocations (
  id TEXT NOT NULL UNIQUE,
  transaction_id TEXT NOT NULL REFERENCES transactions ON DELETE CASCADE,
  position INTEGER NOT NULL,
  project_id TEXT NOT NULL REFERENCES projects,
  share_bp INTEGER NOT NULL CHECK (share_bp BETWEEN 1 AND 10000),
  amount_minor INTEGER NOT NULL CHECK (amount_minor >= 0),
  type TEXT NOT NULL,
  date TEXT NOT NULL,
  PRIMARY KEY (transaction_id, project_id),
  CHECK (type = 'expense' OR share_bp = 10000)
) STRICT, WITHOUT ROWID;
CREATE INDEX allocations_by_date ON allocations (type, date, amount_minor);
CREATE INDEX allocations_by_project ON allocations (project_id, type, date, amount_minor);

CREATE TABLE releases (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  version TEXT NOT NULL CHECK (length(version) <= 20),
  shipped_on TEXT NOT NULL CHECK (shipped_on GLOB '????-??-??'),
  what_shipped TEXT NOT NULL CHECK (length(what_shipped) BETWEEN 1 AND 2000),
  why TEXT NOT NULL CHECK (length(why) <= 2000),
  created_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX releases_by_project ON releases (project_id, shipped_on, created_at_ms);
CREATE INDEX releases_by_date ON releases (shipped_on, created_at_ms, project_id, version);
`;
