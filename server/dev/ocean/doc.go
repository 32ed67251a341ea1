// Package ocean simulates global wind and waves for development.
//
// Every value is a closed-form function of position and time, so any hour can be sampled without
// a spin-up and two processes always agree. The result is plausible, not a forecast.
package ocean
