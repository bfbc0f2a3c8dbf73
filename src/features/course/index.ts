// The course's only door: `advance`, and what screens, storage and tools may read.
export { advance, type CourseEvent, type CourseState } from './advance';
export { CardSchema, type CardState, newCard } from './card/card';
export { type ConfusionCount, ConfusionSchema, pairKeyOf } from './card/confusion';
export type { CourseRecords } from './changes';
export { type Course, type CourseDocuments, CourseDocumentsSchema, emptyCourse } from './course';
export { nemesisList } from './day/nemesis';
export { dayPlan, type DayPlan } from './day/plan';
export { currentStreak } from './day/streak';
export { chanceRight, type Estimate, firstEstimate, recall } from './learner/estimate';
export { type AnswerLog, AnswerSchema } from './learner/log';
export { observe } from './learner/observe';
export { afterRow } from './learner/replay';
export { type Trace, TraceSchema } from './learner/trace';
export type { Adjustment } from './params/autoAdjust';
export { PARAM_RANGES, type ParamName, ParamsSchema } from './params/params';
export type { ChoiceQuestion, ContinentQuestion, Feedback, Question, Reply, Step } from './questions/steps';
export type { Study, Summary } from './study/study';
