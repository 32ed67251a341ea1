package report

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	minReportInterval   = 10 * time.Minute
	maxReportsPerWindow = 10
	limitWindow         = 24 * time.Hour
	// A row is deleted when its masked time leaves the window, so the mask only ever moves a time forward.
	maxTimeMask = 30 * time.Minute
)

// A limitSlot is one of the rows of report_limit_entries that a device can fill in a UTC day.
//
// A plain hash of the device key would group a device's rows, and their times or transaction ids would then group
// its reports. Each slot instead has its own tag and time mask, which only the device key reproduces.
type limitSlot struct {
	tag      []byte
	timeMask time.Duration
}

func deriveSlots(deviceKey string, day time.Time) []limitSlot {
	slots := make([]limitSlot, maxReportsPerWindow)
	for index := range slots {
		digest := deriveDigest(deviceKey, fmt.Sprintf("slot %s %d", day.UTC().Format(time.DateOnly), index))
		// PostgreSQL stores microseconds.
		maskMicroseconds := binary.BigEndian.Uint64(digest[16:]) % uint64(maxTimeMask.Microseconds())
		slots[index] = limitSlot{tag: digest[:16], timeMask: time.Duration(maskMicroseconds) * time.Microsecond}
	}
	return slots
}

func deriveDigest(deviceKey, purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(deviceKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

// chargeDeviceLimit records an accepted report in tx, or returns a RateLimitError.
func chargeDeviceLimit(ctx context.Context, tx pgx.Tx, deviceKey string, now time.Time) error {
	lockKey := int64(binary.BigEndian.Uint64(deriveDigest(deviceKey, "lock")))
	if _, err := tx.Exec(ctx, "SELECT pg_advisory_xact_lock($1)", lockKey); err != nil {
		return fmt.Errorf("lock device limit: %w", err)
	}

	currentSlots := deriveSlots(deviceKey, now)
	// Just before midnight, a concurrent request may already have filled a slot of the next day.
	timesByTag, err := readAcceptanceTimes(ctx, tx, slices.Concat(
		deriveSlots(deviceKey, now.Add(-limitWindow)), currentSlots, deriveSlots(deviceKey, now.Add(limitWindow))))
	if err != nil {
		return fmt.Errorf("read device limit: %w", err)
	}
	if delay := computeRetryDelay(slices.Collect(maps.Values(timesByTag)), now); delay > 0 {
		return RateLimitError{RetryAfter: delay}
	}

	for _, slot := range currentSlots {
		if _, isFilled := timesByTag[string(slot.tag)]; isFilled {
			continue
		}
		_, err := tx.Exec(ctx, "INSERT INTO report_limit_entries (tag, masked_time) VALUES ($1, $2)", slot.tag, now.Add(slot.timeMask))
		if err != nil {
			return fmt.Errorf("write device limit: %w", err)
		}
		return nil
	}
	// The clock was set back within a day whose slots are all filled.
	return RateLimitError{RetryAfter: now.Truncate(limitWindow).Add(limitWindow).Sub(now)}
}

func readAcceptanceTimes(ctx context.Context, tx pgx.Tx, slots []limitSlot) (map[string]time.Time, error) {
	tags := make([][]byte, len(slots))
	masksByTag := map[string]time.Duration{}
	for index, slot := range slots {
		tags[index] = slot.tag
		masksByTag[string(slot.tag)] = slot.timeMask
	}

	timesByTag := map[string]time.Time{}
	var tag []byte
	var maskedTime time.Time
	rows, _ := tx.Query(ctx, "SELECT tag, masked_time FROM report_limit_entries WHERE tag = ANY($1)", tags)
	_, err := pgx.ForEachRow(rows, []any{&tag, &maskedTime}, func() error {
		timesByTag[string(tag)] = maskedTime.Add(-masksByTag[string(tag)])
		return nil
	})
	return timesByTag, err
}

// computeRetryDelay returns the time until both limits allow a report, which is not positive when they do now.
func computeRetryDelay(acceptanceTimes []time.Time, now time.Time) time.Duration {
	// A time far ahead means that the clock was set back, and must not lock the device out until it catches up.
	acceptanceTimes = slices.DeleteFunc(acceptanceTimes, now.Add(minReportInterval).Before)
	slices.SortFunc(acceptanceTimes, time.Time.Compare)

	count := len(acceptanceTimes)
	if count == 0 {
		return 0
	}
	delay := acceptanceTimes[count-1].Add(minReportInterval).Sub(now)
	if count >= maxReportsPerWindow {
		delay = max(delay, acceptanceTimes[count-maxReportsPerWindow].Add(limitWindow).Sub(now))
	}
	return delay
}
