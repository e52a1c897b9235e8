export default 'DROP TRIGGER linkPlanEntry'
