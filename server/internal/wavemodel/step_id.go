package wavemodel

import (
	"errors"
	"time"
)

// StepID names the forecast that one model run makes for one hour. Both times are whole hours in UTC.
type StepID struct {
	CycleTime time.Time
	ValidTime time.Time
}

// ForecastHour is the number of hours from the cycle to the valid time.
func (s StepID) ForecastHour() int { return int(s.ValidTime.Sub(s.CycleTime) / time.Hour) }

const compactHourLayout = "2006010215"

// FormatCompactHour formats a time as YYYYMMDDHH in UTC.
func FormatCompactHour(hour time.Time) string { return hour.UTC().Format(compactHourLayout) }

// ParseStepID parses a cycle and a valid time, each written YYYYMMDDHH.
func ParseStepID(cycleHour, validHour string) (StepID, error) {
	cycleTime, cycleErr := time.Parse(compactHourLayout, cycleHour)
	validTime, validErr := time.Parse(compactHourLayout, validHour)
	return StepID{CycleTime: cycleTime, ValidTime: validTime}, errors.Join(cycleErr, validErr)
}

// String is the name of the step's directory.
func (s StepID) String() string {
	return FormatCompactHour(s.CycleTime) + "-" + FormatCompactHour(s.ValidTime)
}
