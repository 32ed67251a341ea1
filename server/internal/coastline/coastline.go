// Package coastline checks whether a position is at the shore.
package coastline

import (
	"context"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	maxShoreDistanceMeters = 300
	// Rounding to 0.01 degrees moves a position by at most 787 m. The remainder allows for PostGIS following
	// great circles between vertices, which the data joins with straight lines in degrees.
	searchRadiusMeters = maxShoreDistanceMeters + 1200
	metersPerDegree    = 111_195
)

// multiLineString is a GeoJSON geometry. Each vertex is a longitude and a latitude.
type multiLineString struct {
	Coordinates [][][2]float64 `json:"coordinates"`
}

// IsAtShore reports whether the position is within 300 m of a shoreline, on either side of it.
//
// PostgreSQL can log query parameters, so it receives only the position rounded to 0.01 degrees. PostGIS selects
// the shorelines around that, and the exact distance is measured in this process.
func IsAtShore(ctx context.Context, pool *pgxpool.Pool, lat, lon float64) (bool, error) {
	rows, _ := pool.Query(ctx, `
		SELECT ST_AsGeoJSON(line, 6)::json FROM shoreline
		WHERE ST_DWithin(line, ST_Point($1, $2, 4326)::geography, $3, false)`,
		math.Round(lon*100)/100, math.Round(lat*100)/100, searchRadiusMeters)
	shorelines, err := pgx.CollectRows(rows, pgx.RowTo[multiLineString])
	if err != nil {
		return false, fmt.Errorf("query shoreline: %w", err)
	}
	for _, shoreline := range shorelines {
		for _, line := range shoreline.Coordinates {
			if measureDistanceMeters(lat, lon, line) <= maxShoreDistanceMeters {
				return true, nil
			}
		}
	}
	return false, nil
}

// measureDistanceMeters works in a plane centred on the position, which is accurate to centimetres at 300 m.
func measureDistanceMeters(lat, lon float64, line [][2]float64) float64 {
	longitudeScale := math.Cos(lat * math.Pi / 180)
	minDistance := math.Inf(1)
	for index := 1; index < len(line); index++ {
		start, end := line[index-1], line[index]
		// Remainder takes the short way across the antimeridian.
		startX, startY := math.Remainder(start[0]-lon, 360)*longitudeScale, start[1]-lat
		deltaX, deltaY := (end[0]-start[0])*longitudeScale, end[1]-start[1]

		nearestFraction := 0.0
		if squaredLength := deltaX*deltaX + deltaY*deltaY; squaredLength > 0 {
			nearestFraction = min(max(-(startX*deltaX+startY*deltaY)/squaredLength, 0), 1)
		}
		minDistance = min(minDistance, math.Hypot(startX+nearestFraction*deltaX, startY+nearestFraction*deltaY))
	}
	return minDistance * metersPerDegree
}
