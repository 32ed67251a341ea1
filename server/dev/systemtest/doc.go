// Package systemtest runs the release binaries as processes against the NOAA stub and PostgreSQL,
// injects faults into their surroundings, and measures them under load.
package systemtest
