package ndbc

import (
	"encoding/xml"
	"fmt"
	"strings"
)

// ParseStationList parses activestations.xml. It omits a station whose id or position is invalid.
func ParseStationList(content []byte) ([]Station, error) {
	var document struct {
		XMLName  xml.Name `xml:"stations"`
		Elements []struct {
			ID   string `xml:"id,attr"`
			Name string `xml:"name,attr"`
			Lat  string `xml:"lat,attr"`
			Lon  string `xml:"lon,attr"`
			Type string `xml:"type,attr"`
		} `xml:"station"`
	}
	if err := xml.Unmarshal(content, &document); err != nil {
		return nil, fmt.Errorf("%w: %w", ErrFormat, err)
	}

	var stations []Station
	for _, element := range document.Elements {
		if station, isValid := parseStation(element.ID, element.Lat, element.Lon); isValid {
			station.Name = strings.Join(strings.Fields(element.Name), " ")
			station.IsBuoy = element.Type == "buoy"
			stations = append(stations, station)
		}
	}
	return stations, nil
}
