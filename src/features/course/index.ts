// The course's only door: `advance`, and what screens, storage and tools may read.
export { advance, type CourseEvent, type CourseState } from './advance';
export { CardSchema, type CardState, newCard } from './card/card';
export { type ConfusionCount, ConfusionSchema, pairKeyOf } from './card/confusion';
export { isDue } from './card/formulas';
export { masteryProgress } from './card/mastery';
export { nemesisList } from './card/nemesis';
export type { CourseRecords } from './changes';
export { emptyCourse, ProgressSchema, withProgress } from './course';
export { dayPlan, type DayPlan, daysUntilDue, forecast } from './day/plan';
export { currentStreak } from './day/streak';
export { courseTime } from './day/today';
export { type AnswerLog, AnswerSchema } from './learner/log';
export type { Adjustment } from './params/autoAdjust';
export { DEFAULT_PARAMS, PARAM_RANGES, type ParamName, ParamsSchema } from './params/params';
export type { ChoiceQuestion, ContinentQuestion, Feedback, Question, Reply, Step } from './questions/steps';
export type { InLesson } from './study/lesson/state';
export type { Study, Summary } from './study/study';
