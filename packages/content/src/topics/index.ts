/** Generated from `examples.json` and the annotations by `npm run content:topics`. */
export { default as TOPIC_CLASSIFIERS } from '../../data/topics/classifiers.json' with { type: 'json' };
export * from './uncoveredAreas.ts';
