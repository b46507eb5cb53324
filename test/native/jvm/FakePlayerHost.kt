package app.tactwell.clickengine

import java.io.IOException

/** Records what the player holds, on a manual clock. */
internal class FakePlayerHost : PlayerHost {
    override var uptimeMs = 0.0

    var canOpenOutput = true
    var canBeginSession = true
    var isSessionActive = false
    val keepAwakeCalls = mutableListOf<Boolean>()
    val eventValues = mutableListOf<Double>()
    val outputs = mutableListOf<FakeOutput>()
    private var scheduledPoll: Runnable? = null
    private var pollTimeMs = 0.0

    val heldResources: List<String>
        get() = listOfNotNull(
            "output".takeIf { outputs.any(FakeOutput::isOpen) },
            "session".takeIf { isSessionActive },
            "keepAwake".takeIf { keepAwakeCalls.lastOrNull() == true },
            "timer".takeIf { scheduledPoll != null },
        )

    override fun openOutput(engine: Engine): AudioOutput {
        check(outputs.none(FakeOutput::isOpen)) { "Another output is still open" }
        if (!canOpenOutput) throw IOException("no device")
        return FakeOutput(engine).also(outputs::add)
    }

    override fun beginSession() {
        // A failed beginSession can leave the session partly acquired.
        isSessionActive = true
        check(canBeginSession) { "session refused" }
    }

    override fun endSession() {
        isSessionActive = false
    }

    override fun setKeepAwake(on: Boolean) {
        keepAwakeCalls.add(on)
    }

    override fun emitEvents(values: DoubleArray) {
        eventValues.addAll(values.asList())
    }

    override fun schedulePoll(poll: Runnable, delayMs: Double) {
        scheduledPoll = poll.takeIf { delayMs >= 0 }
        pollTimeMs = uptimeMs + delayMs
    }

    fun advanceClock(durationMs: Int) = repeat(durationMs) {
        uptimeMs += 1
        outputs.find { it.isOpen && !it.isDisconnected }?.renderMillisecond()
        val poll = scheduledPoll
        if (poll != null && uptimeMs >= pollTimeMs) {
            scheduledPoll = null
            poll.run()
        }
    }
}
