import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Buoy = Schemas['Buoy'];
export type BuoyHistory = Schemas['BuoyHistory'];
export type BuoyObservation = Schemas['BuoyObservation'];
export type Grid = Schemas['Grid'];
export type GridCell = Schemas['GridCell'];
export type ModelEstimate = Schemas['ModelEstimate'];
export type Problem = Schemas['Problem'];
export type ProblemCode = Schemas['ProblemCode'];
export type Report = Schemas['Report'];
export type ReportSubmission = Schemas['ReportSubmission'];
export type SwellPartition = Schemas['SwellPartition'];
export type TextureLayout = Schemas['TextureLayout'];
export type WeatherStamp = Schemas['WeatherStamp'];
