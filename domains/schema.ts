// Every table of the database, for drizzle-kit and for the jobs that cover all data.
export * from '../core/db/schema';
export * from './school/schema';
export * from './ink/schema';
export * from './notebooks/schema';
export * from './curriculum/schema';
export * from './units/schema';
export * from './planner/schema';
export * from './gradebook/schema';
export * from './rubrics/schema';
export * from './exams/schema';
export * from './tools/schema';
export * from './classMode/schema';
export * from './trash/schema';
export * from './sync/schema';
export * from './backup/schema';
