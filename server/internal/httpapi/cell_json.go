package httpapi

import (
	"math"
	"strconv"
	"time"

	"offing/server/internal/wavemodel"
)

// GridCell and Forecast are written by hand because encoding/json, mostly its float formatting, cost more
// than reading the values. The handler tests check the output against openapi.yaml.

// typicalCellJSONSize fits a cell with four partitions.
const typicalCellJSONSize = 448

func appendForecastJSON(body []byte, cells []wavemodel.Cell) []byte {
	body = append(body, `{"steps":[`...)
	for index, cell := range cells {
		if index > 0 {
			body = append(body, ',')
		}
		body = appendCellJSON(body, cell)
	}
	return append(body, "]}"...)
}

func appendCellJSON(body []byte, cell wavemodel.Cell) []byte {
	body = appendNumber(body, `{"lat":`, cell.Latitude)
	body = appendNumber(body, `,"lon":`, cell.Longitude)
	body = cell.ValidTime.AppendFormat(append(body, `,"validTime":"`...), time.RFC3339)
	body = appendNumber(body, `","hs":`, cell.Height)
	body = appendNullableNumber(body, `,"tp":`, cell.PeakPeriod)
	body = appendNullableNumber(body, `,"dir":`, cell.PeakDirection)
	body = appendNumber(body, `,"windSpeed":`, cell.WindSpeed)
	body = appendNumber(body, `,"windDir":`, cell.WindDirection)
	body = appendNullableNumber(body, `,"windGust":`, cell.WindGust)
	body = append(body, `,"partitions":[`...)
	for index, partition := range cell.Partitions {
		if index > 0 {
			body = append(body, ',')
		}
		body = appendPartitionJSON(body, partition)
	}
	return append(body, "]}"...)
}

func appendPartitionJSON(body []byte, partition wavemodel.Partition) []byte {
	kind := SwellPartitionKindSwell
	if partition.IsWindSea {
		kind = SwellPartitionKindWindsea
	}
	body = appendNumber(body, `{"height":`, partition.Height)
	body = appendNumber(body, `,"period":`, partition.Period)
	body = appendNumber(body, `,"direction":`, partition.Direction)
	body = append(append(body, `,"kind":"`...), kind...)
	return append(body, `"}`...)
}

func appendNullableNumber(body []byte, prefix string, value *float64) []byte {
	if value == nil {
		return append(append(body, prefix...), "null"...)
	}
	return appendNumber(body, prefix, *value)
}

// appendNumber appends prefix and value, rounded to the two decimals that the model's values have at most.
func appendNumber(body []byte, prefix string, value float64) []byte {
	body = append(body, prefix...)
	hundredths := int64(math.Abs(value)*100 + 0.5)
	if value < 0 && hundredths > 0 {
		body = append(body, '-')
	}
	body = strconv.AppendInt(body, hundredths/100, 10)
	if hundredths%100 != 0 {
		body = append(body, '.', '0'+byte(hundredths/10%10))
	}
	if hundredths%10 != 0 {
		body = append(body, '0'+byte(hundredths%10))
	}
	return body
}
