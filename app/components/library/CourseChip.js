import { COURSES } from '../../domain/features/tags/courses'
import ChoiceChip from './ChoiceChip'

const OPTIONS = Object.entries(COURSES).map(([value, { label }]) => ({ value, title: label }))

export default function CourseChip({ value, onChange }) {
  return <ChoiceChip label='Course' anyTitle='Any course' options={OPTIONS} value={value} onChange={onChange} />
}
