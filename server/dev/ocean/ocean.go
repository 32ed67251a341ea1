package ocean

import (
	"sync"
	"time"
)

// Ocean holds what the simulation derives from the coastline. It is safe for concurrent use.
type Ocean struct {
	mask           landMask
	fetches        fetchTable
	onshoreVectors []Vector

	mutex        sync.Mutex
	swellSources map[swellSourceKey]*swellSource
}

type swellSourceKey struct {
	storm         storm
	emissionIndex int
}

// Load returns the process's Ocean, which is built on the first call.
var Load = sync.OnceValues(func() (*Ocean, error) {
	mask, err := decodeLandMask()
	if err != nil {
		return nil, err
	}
	return &Ocean{
		mask:           mask,
		fetches:        computeFetchTable(mask),
		onshoreVectors: mask.computeOnshoreVectors(),
		swellSources:   map[swellSourceKey]*swellSource{},
	}, nil
})

// Snapshot is the ocean at one moment. It is not safe for concurrent use.
type Snapshot struct {
	ocean                *Ocean
	hours                float64
	northernWinterFactor float64
	ice                  seaIce
	windFields           [len(windHistory)]windField
	pulses               []swellPulse
	// Swell from distant storms is smooth and costly, so its lattice is the coarser one.
	openWaterLattice, swellLattice *lattice
}

// TakeSnapshot returns the ocean at moment.
func (o *Ocean) TakeSnapshot(moment time.Time) *Snapshot {
	hours := float64(moment.Unix()) / 3600
	snapshot := &Snapshot{
		ocean: o, hours: hours, northernWinterFactor: computeWinterFactor(1, hours), ice: newSeaIce(hours),
	}
	snapshot.openWaterLattice = newLattice(1, snapshot.computeOpenWater)
	snapshot.swellLattice = newLattice(3, snapshot.computeSwells)
	for index, past := range windHistory {
		snapshot.windFields[index] = newWindField(hours - past.lagHours)
	}
	for _, storm := range listStorms(hours, stormLifetimeHours+swellLifetimeHours) {
		for emissionIndex := range swellEmissionAges {
			pulse := o.getSwellSource(swellSourceKey{storm, emissionIndex}).computePulse(hours)
			if pulse.minimumCosine < pulse.maximumCosine {
				snapshot.pulses = append(snapshot.pulses, pulse)
			}
		}
	}
	return snapshot
}

func (o *Ocean) getSwellSource(key swellSourceKey) *swellSource {
	const maximumSourceCount = 600
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.swellSources[key] == nil {
		if len(o.swellSources) >= maximumSourceCount {
			clear(o.swellSources)
		}
		o.swellSources[key] = newSwellSource(key.storm, key.emissionIndex, o.mask)
	}
	return o.swellSources[key]
}
