package noaastub

import (
	"fmt"
	"strings"
	"time"
)

// historyDuration is the length of every station file. NDBC's own hold 5 or 45 days, but the API
// serves 72 hours, and each further row slows down a start and a reset.
const historyDuration = 76 * time.Hour

const rowTimeLayout = "2006 01 02 15 04"

// cells holds the formatted values of one row by column name. An absent column is written as MM.
type cells map[string]string

type column struct {
	name  string
	width int
}

// tableLayout is the header of one of NDBC's text tables, and the columns that follow the time.
type tableLayout struct {
	header  string
	columns []column
}

var (
	weatherLayout = tableLayout{
		"#YY  MM DD hh mm WDIR WSPD GST  WVHT   DPD   APD MWD   PRES  ATMP  WTMP  DEWP  VIS PTDY  TIDE\n" +
			"#yr  mo dy hr mn degT m/s  m/s     m   sec   sec degT   hPa  degC  degC  degC  nmi  hPa    ft\n",
		[]column{
			{"WDIR", 3}, {"WSPD", 4}, {"GST", 4}, {"WVHT", 5}, {"DPD", 5}, {"APD", 5}, {"MWD", 3},
			{"PRES", 6}, {"ATMP", 5}, {"WTMP", 5}, {"DEWP", 5}, {"VIS", 4}, {"PTDY", 4}, {"TIDE", 5},
		},
	}
	splitLayout = tableLayout{
		"#YY  MM DD hh mm WVHT  SwH  SwP  WWH  WWP SwD WWD  STEEPNESS  APD MWD\n" +
			"#yr  mo dy hr mn    m    m  sec    m  sec  -  degT     -      sec degT\n",
		[]column{
			{"WVHT", 4}, {"SwH", 4}, {"SwP", 4}, {"WWH", 4}, {"WWP", 4}, {"SwD", 3}, {"WWD", 3},
			{"STEEPNESS", 10}, {"APD", 4}, {"MWD", 3},
		},
	}
	latestLayout = tableLayout{
		"#STN       LAT      LON  YYYY MM DD hh mm WDIR WSPD   GST WVHT  DPD APD MWD   PRES  PTDY  ATMP  WTMP  DEWP  VIS   TIDE\n" +
			"#text      deg      deg   yr mo day hr mn degT  m/s   m/s   m   sec sec degT   hPa   hPa  degC  degC  degC  nmi     ft\n",
		[]column{
			{"WDIR", 3}, {"WSPD", 5}, {"GST", 5}, {"WVHT", 4}, {"DPD", 3}, {"APD", 4}, {"MWD", 3},
			{"PRES", 6}, {"PTDY", 5}, {"ATMP", 5}, {"WTMP", 5}, {"DEWP", 5}, {"VIS", 4}, {"TIDE", 6},
		},
	}
)

func (l tableLayout) appendRow(content []byte, rowTime time.Time, values cells) []byte {
	content = rowTime.UTC().AppendFormat(content, rowTimeLayout)
	for _, column := range l.columns {
		value, ok := values[column.name]
		if !ok {
			value = "MM"
		}
		content = append(content, strings.Repeat(" ", 1+max(column.width-len(value), 0))...)
		content = append(content, value...)
	}
	return append(content, '\n')
}

// appendLatestRow appends one station's row of latest_obs.txt.
func appendLatestRow(content []byte, stationID string, lat, lon float64, rowTime time.Time, values cells) []byte {
	return latestLayout.appendRow(fmt.Appendf(content, "%-7s %7.3f %8.3f ", stationID, lat, lon), rowTime, values)
}
