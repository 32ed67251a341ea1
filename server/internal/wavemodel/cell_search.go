package wavemodel

import "math"

const searchRadiusKilometers = 35.0

// cellSearch finds the nearest cell with data to one position. The steps of a series have masks of their own
// but usually one geometry, so it keeps what depends only on the geometry from one mask to the next.
type cellSearch struct {
	latitude, longitude float64

	geometry    Geometry
	centerIndex int
	// candidates is nil until a mask lacks the center.
	candidates []candidateCell
}

// candidateCell is a cell that may be within the search radius.
type candidateCell struct {
	cellIndex  int
	isMeasured bool
	kilometers float64
}

func newCellSearch(latitude, longitude float64) *cellSearch {
	return &cellSearch{latitude: latitude, longitude: longitude}
}

// findNearestCell returns the cell that contains the position if it has data, and otherwise the nearest
// cell with data within the search radius.
func (s *cellSearch) findNearestCell(geometry Geometry, mask cellMask) (cellIndex int, isFound bool) {
	if !(math.Abs(s.latitude) <= 90 && math.Abs(s.longitude) <= 360) { // Also false for NaN.
		return 0, false
	}
	if geometry != s.geometry {
		s.geometry, s.candidates = geometry, nil
		s.centerIndex = geometry.getCellIndex(geometry.locate(s.latitude, s.longitude))
	}
	if mask.has(s.centerIndex) {
		return s.centerIndex, true
	}

	if s.candidates == nil {
		s.candidates = s.listCandidates()
	}
	nearestDistance := searchRadiusKilometers
	for index := range s.candidates {
		if candidate := &s.candidates[index]; mask.has(candidate.cellIndex) && s.getDistance(candidate) <= nearestDistance {
			cellIndex, nearestDistance, isFound = candidate.cellIndex, candidate.kilometers, true
		}
	}
	return cellIndex, isFound
}

// listCandidates returns the cells of the rows and columns that the search radius spans.
func (s *cellSearch) listCandidates() []candidateCell {
	const radiusDegrees = searchRadiusKilometers / earthRadiusKilometers / radiansPerDegree
	spacing := s.geometry.SpacingDegrees()
	rowRadius := int(math.Ceil(radiusDegrees / spacing))
	// Meridians converge, so the radius spans more columns toward the poles.
	narrowestScale := math.Cos(min(90, math.Abs(s.latitude)+radiusDegrees) * radiansPerDegree)
	columnRadius := int(math.Ceil(min(180, radiusDegrees/narrowestScale) / spacing))

	centerRow, centerColumn := s.geometry.locate(s.latitude, s.longitude)
	candidates := make([]candidateCell, 0, (2*rowRadius+1)*(2*columnRadius+1))
	for row := max(0, centerRow-rowRadius); row <= min(s.geometry.RowCount-1, centerRow+rowRadius); row++ {
		for column := centerColumn - columnRadius; column <= centerColumn+columnRadius; column++ {
			candidates = append(candidates, candidateCell{cellIndex: s.geometry.getCellIndex(row, column)})
		}
	}
	return candidates
}

// getDistance measures a candidate's distance in kilometers on its first call.
func (s *cellSearch) getDistance(candidate *candidateCell) float64 {
	if !candidate.isMeasured {
		latitude, longitude := s.geometry.GetPosition(candidate.cellIndex)
		candidate.kilometers, candidate.isMeasured = measureKilometers(s.latitude, s.longitude, latitude, longitude), true
	}
	return candidate.kilometers
}
