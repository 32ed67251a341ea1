package report

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/ulule/limiter/v3"
	"github.com/ulule/limiter/v3/drivers/store/memory"
)

// An IPv6 subscriber can use any address of a /64 network.
const ipv6SubscriberPrefixLength = 64

// AddressLimit limits submissions per client address, since a client can invent device keys.
// It counts in this process's memory, so that no address is stored.
type AddressLimit struct {
	limiter *limiter.Limiter
}

// NewAddressLimit returns a limit of requestsPerHour for each address.
func NewAddressLimit(requestsPerHour int) *AddressLimit {
	return &AddressLimit{limiter.New(memory.NewStore(), limiter.Rate{Period: time.Hour, Limit: int64(requestsPerHour)})}
}

// Charge counts a request from clientAddress, and returns a RateLimitError when it exceeds the limit.
func (limit *AddressLimit) Charge(ctx context.Context, clientAddress string) error {
	state, err := limit.limiter.Get(ctx, getSubscriberKey(clientAddress))
	if err != nil {
		return fmt.Errorf("count request: %w", err)
	}
	if state.Reached {
		// Reset is rounded down to a second.
		return RateLimitError{RetryAfter: time.Until(time.Unix(state.Reset+1, 0))}
	}
	return nil
}

func getSubscriberKey(clientAddress string) string {
	address, err := netip.ParseAddr(clientAddress)
	if err != nil {
		return clientAddress
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String()
}
