// Runs one operation, and sends SIGKILL to its own process before the statement at KILL_INDEX.
// Usage: node killAtStatement.js OPERATION_NAME DATABASE_PATH KILL_INDEX
require('tsx/cjs');
const path = require('node:path');
const { runLaunch } = require('./runLaunch');

const [operationName, databasePath, killIndex] = process.argv.slice(2);
// A killed process cannot delete its temporary files, so they go beside the database.
process.env.TMPDIR = path.dirname(databasePath);
let statementIndex = 0;

runLaunch(operationName, databasePath, () => {
  if (statementIndex === Number(killIndex)) process.kill(process.pid, 'SIGKILL');
  statementIndex += 1;
});
