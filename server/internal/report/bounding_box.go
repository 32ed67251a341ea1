package report

import (
	"errors"
	"math"
	"strconv"
	"strings"
)

// BoundingBox is an area in degrees, edges included. West greater than East crosses the antimeridian.
type BoundingBox struct {
	West, South, East, North float64
}

// ParseBoundingBox parses "west,south,east,north". An error's text completes a sentence that starts with the
// parameter's name, and holds no part of text.
func ParseBoundingBox(text string) (BoundingBox, error) {
	errFormat := errors.New("must be four numbers: west,south,east,north")
	var edges [4]float64
	fields := strings.Split(text, ",")
	if len(fields) != len(edges) {
		return BoundingBox{}, errFormat
	}
	for index, field := range fields {
		edge, err := strconv.ParseFloat(strings.TrimSpace(field), 64)
		if err != nil || math.IsNaN(edge) {
			return BoundingBox{}, errFormat
		}
		edges[index] = edge
	}

	box := BoundingBox{West: edges[0], South: edges[1], East: edges[2], North: edges[3]}
	switch {
	case math.Abs(box.West) > 180 || math.Abs(box.East) > 180:
		return BoundingBox{}, errors.New("must have west and east from -180 to 180")
	case math.Abs(box.South) > 90 || math.Abs(box.North) > 90:
		return BoundingBox{}, errors.New("must have south and north from -90 to 90")
	case box.South > box.North:
		return BoundingBox{}, errors.New("must have south at most north")
	}
	return box, nil
}

func (box BoundingBox) splitAtAntimeridian() []BoundingBox {
	if box.West <= box.East {
		return []BoundingBox{box}
	}
	return []BoundingBox{
		{West: box.West, South: box.South, East: 180, North: box.North},
		{West: -180, South: box.South, East: box.East, North: box.North},
	}
}
