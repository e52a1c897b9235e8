// `selectedServings` may now be fractional. SQLite keeps such a value in an INTEGER column as it is.
export default `
  -- Null follows the default in Settings.
  ALTER TABLE recipes ADD COLUMN units TEXT;
  -- What selectedServings was chosen for, such as "340 g flour".
  ALTER TABLE recipes ADD COLUMN scaleTarget TEXT;
`
